/** A preset file cannot be imported. `code` is the API's error code for the cause. */
export class PresetError extends Error {
  override name = 'PresetError';

  constructor(
    readonly code:
      | 'preset_unsupported_type'
      | 'preset_too_large'
      | 'preset_malformed'
      | 'preset_not_develop'
      | 'preset_no_effect',
    message: string,
  ) {
    super(message);
  }
}
