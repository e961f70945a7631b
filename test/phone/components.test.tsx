import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Image } from 'react-native';
import { SvgUri } from 'react-native-svg';
import '@/phone/polyfills';
import { LiveText, ScreenBoundary, Text } from '@/components';
import { Photo } from '@/components/Photo/Photo';
import { i18n } from '@/i18n';

beforeAll(() => i18n.changeLanguage('en'));

describe('a screen that throws', () => {
  function renderFaultyScreen(onBack) {
    const fault = { isActive: true };
    function FaultyScreen() {
      if (fault.isActive) throw new Error('Rendering failed.');
      return <Text>Live trip</Text>;
    }
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    render(
      <ScreenBoundary onBack={onBack}>
        <FaultyScreen />
      </ScreenBoundary>,
    );
    consoleError.mockRestore();
    return fault;
  }

  it('offers a way back', () => {
    const onBack = jest.fn();
    renderFaultyScreen(onBack);
    fireEvent.press(screen.getByLabelText('Back'));
    expect(onBack).toHaveBeenCalledTimes(1);
  });

  it('can be opened again', () => {
    const fault = renderFaultyScreen();
    fault.isActive = false;
    fireEvent.press(screen.getByLabelText('Try again'));
    expect(screen.getByText('Live trip')).toBeOnTheScreen();
  });
});

it('LiveText announces each change, and not its first text', () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  render(<LiveText>2 hours</LiveText>);
  screen.rerender(<LiveText>3 hours</LiveText>);
  screen.rerender(<LiveText>2 hours</LiveText>);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['3 hours'], ['2 hours']]);
});

it('an SVG photo is not given to the native Image', async () => {
  const url = `data:image/svg+xml;base64,${btoa('<svg viewBox="0 0 1 1"><rect testID="shape" /></svg>')}`;
  render(<Photo url={url} />);
  await screen.findByTestId('shape', { includeHiddenElements: true });
  expect(screen.UNSAFE_getByType(SvgUri).props.uri).toBe(url);
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});
