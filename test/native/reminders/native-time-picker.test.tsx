import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { NativeTimePicker } from '@/components/settings/native-time-picker';
import { DARK_COLORS } from '@/constants/colors';
import { ThemeContext } from '@/hooks/use-theme';

const openDialog = NativeModules.RNCTimePicker.open;

const SELECTION = { timestamp: Date.parse('2027-03-14T02:05:00Z'), utcOffset: 0 };

function renderPicker() {
  const onChangeTime = jest.fn();
  render(
    <ThemeContext value={{ colors: DARK_COLORS, isDark: true, codeFontSize: 15 }}>
      <NativeTimePicker label="Reminder time" time="19:30" onChangeTime={onChangeTime} />
    </ThemeContext>,
  );
  return onChangeTime;
}

if (Platform.OS === 'android') {
  async function completeDialog(result) {
    openDialog.mockReset().mockResolvedValue(result);
    await userEvent.press(screen.getByRole('button', { name: 'Reminder time, 7:30 PM' }));
  }

  it('shows the time on a button', () => {
    renderPicker();
    expect(screen.getByRole('button')).toHaveTextContent('7:30 PM');
  });

  it('opens the system dialog at the stored time', async () => {
    renderPicker();
    await completeDialog({ action: 'dismissedAction' });
    const [{ value, timeZoneName }] = openDialog.mock.lastCall;
    expect(new Date(value).toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe(
      '19:30:00',
    );
  });

  it('reports the confirmed time as HH:mm', async () => {
    const onChangeTime = renderPicker();
    await completeDialog({ action: 'timeSetAction', ...SELECTION });
    expect(onChangeTime.mock.calls).toEqual([['02:05']]);
  });

  it('reports nothing when the dialog is dismissed', async () => {
    const onChangeTime = renderPicker();
    await completeDialog({ action: 'dismissedAction' });
    expect(onChangeTime).not.toHaveBeenCalled();
  });
} else {
  it('shows the stored time in the system picker', () => {
    renderPicker();
    const { date, timeZoneName } = screen.getByLabelText('Reminder time').props;
    expect(new Date(date).toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe('19:30:00');
  });

  it('follows the app theme', () => {
    renderPicker();
    expect(screen.getByLabelText('Reminder time')).toHaveProp('themeVariant', 'dark');
  });

  it('reports the selected time as HH:mm', () => {
    const onChangeTime = renderPicker();
    fireEvent(screen.getByLabelText('Reminder time'), 'change', { nativeEvent: SELECTION });
    expect(onChangeTime.mock.calls).toEqual([['02:05']]);
  });
}
