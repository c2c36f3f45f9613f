import Ionicons from '@expo/vector-icons/Ionicons';
import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { SwitchRow } from './ListRow';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { Sheet } from './Sheet';
import { Text } from './Text';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

function renderOnPhone(element) {
  renderRouter({
    index: () => <SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>,
  });
}

beforeAll(() => Ionicons.loadFont());

describe('safe areas', () => {
  it('start a screen below the status bar', () => {
    renderOnPhone(<Screen />);

    expect(screen.getByTestId('screen')).toHaveStyle({ paddingTop: INSETS.top });
  });

  it('let content scroll clear of the home indicator', () => {
    renderOnPhone(<ScrollContent />);

    expect(
      screen.getByTestId('scroll-content').props.contentContainerStyle.paddingBottom,
    ).toBeGreaterThan(INSETS.bottom);
  });

  it('keep a footer above the home indicator', () => {
    renderOnPhone(<Screen footer={<Text>Save</Text>} />);

    expect(
      StyleSheet.flatten(screen.getByTestId('screen-footer').props.style).paddingBottom,
    ).toBeGreaterThan(INSETS.bottom);
  });
});

describe('the keyboard', () => {
  it('lifts a footer without its safe-area padding', () => {
    renderOnPhone(<Screen footer={<Text>Save</Text>} />);

    expect(screen.getByTestId('screen-footer')).toHaveProp('offset', { opened: INSETS.bottom });
  });

  it('keeps the focused field above a footer that an error has made taller', () => {
    renderOnPhone(
      <Screen footer={<Text>Save</Text>}>
        <ScrollContent />
      </Screen>,
    );

    fireEvent(screen.getByTestId('screen-footer'), 'layout', {
      nativeEvent: { layout: { height: 200 + INSETS.bottom } },
    });

    expect(screen.getByTestId('scroll-content').props.bottomOffset).toBeGreaterThan(200);
  });

  it('does not swallow the first tap on a button', () => {
    renderOnPhone(<ScrollContent />);

    expect(screen.getByTestId('scroll-content')).toHaveProp('keyboardShouldPersistTaps', 'handled');
  });
});

describe('large text', () => {
  it.each([
    ['body', 2],
    ['sheetTitle', 32 / 22],
    ['timer', 1.3],
  ])('limits the scale of %s text to %s', (variant, expectedMaxScale) => {
    renderOnPhone(<Text variant={variant}>25:00</Text>);

    expect(screen.getByText('25:00').props.maxFontSizeMultiplier).toBe(expectedMaxScale);
  });

  it('lets a button grow from the minimum touch size', () => {
    renderOnPhone(<Button label="Save" size="small" />);

    const { minHeight, height } = StyleSheet.flatten(screen.getByRole('button').props.style);
    expect({ minHeight, height }).toEqual({ minHeight: MIN_TOUCH_SIZE, height: undefined });
  });
});

describe('screen readers', () => {
  it('hear an icon button’s label and badge', () => {
    renderOnPhone(<IconButton icon="cart" accessibilityLabel="Cart" badgeCount={3} />);

    expect(screen.getByRole('button', { name: 'Cart, 3' })).toBeOnTheScreen();
  });

  it('hear that a button is busy and disabled', () => {
    renderOnPhone(<Button label="Save" isBusy />);

    expect(screen.getByRole('button', { busy: true, disabled: true })).toBeOnTheScreen();
  });

  it('hear a switch row as one checked switch', () => {
    renderOnPhone(<SwitchRow title="Alert me" isOn />);

    expect(screen.getByRole('switch', { name: 'Alert me' })).toBeChecked();
  });
});

it('closes a sheet on Android’s back button', async () => {
  function OpenSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return isOpen && <Sheet title="Filters" onClose={() => setIsOpen(false)} />;
  }
  renderOnPhone(<OpenSheet />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() => expect(screen.queryByText('Filters')).toBeNull());
});
