import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/RuntimeContext';
import { createBinaryBody, readData } from '@/lib/api/client';
import { PRESET_TOO_LARGE_MESSAGE } from '@/lib/api/error-messages';
import { UserFacingError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { useSetting } from '@/lib/settings/use-setting';
import { useIsPro } from '@/lib/subscription/pro-gate';

export type Preset = Schemas['Preset'];

const PRESETS_KEY = ['presets'];
const MAX_PRESET_FILE_BYTES = 12_000_000;

/** Fetches nothing without Pro. */
export function usePresets(): UseQueryResult<Preset[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: PRESETS_KEY,
    queryFn: async () => (await readData(api.GET('/presets'))).items,
    enabled: useIsPro(),
  });
}

function usePresetMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PRESETS_KEY }),
  });
}

/** Opens the file picker and imports the file. Returns null if the user cancels. */
export function useImportPreset(): UseMutationResult<Preset | null, Error, void> {
  const { api } = useAccount();
  const { files } = useServices();
  return usePresetMutation(async () => {
    // Phones know no media type for these formats, so the picker offers every file.
    const file = (await getDocumentAsync()).assets?.[0];
    if (!file) return null;
    try {
      if ((await files.getSizeBytes(file.uri)) > MAX_PRESET_FILE_BYTES)
        throw new UserFacingError(PRESET_TOO_LARGE_MESSAGE);
      const body = createBinaryBody(await files.readBytes(file.uri), 'application/octet-stream');
      return await readData(
        api.POST('/presets', { params: { query: { filename: file.name } }, ...body }),
      );
    } finally {
      await files.deleteFile(file.uri);
    }
  });
}

export function useRenamePreset(id: string): UseMutationResult<unknown, Error, { name: string }> {
  const { api } = useAccount();
  return usePresetMutation((body) =>
    api.PATCH('/presets/{id}', { params: { path: { id } }, body }),
  );
}

export function useDeletePreset(id: string): UseMutationResult<void, Error, void> {
  const { api } = useAccount();
  const [stylePresetId, setStylePresetId] = useSetting('stylePresetId');
  return usePresetMutation(async () => {
    await api.DELETE('/presets/{id}', { params: { path: { id } } });
    if (stylePresetId === id) setStylePresetId(null);
  });
}
