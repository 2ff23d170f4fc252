import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ClockInput } from '../../src/components/form/ClockInput';
import { MembershipContext } from '../../src/stores/session';
import { press } from '../support/app';

/** Opens the system's picker on 17:00, and gives the ways to answer it. */
async function openPicker(onChange) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReset().mockReturnValue();
  await render(
    <MembershipContext value={{ organisation: { timeZone: 'Asia/Kolkata' } }}>
      <ClockInput mode="time" label="Check-out time" value="17:00" onChange={onChange} />
    </MembershipContext>,
  );
  await press('Check-out time');
  if (Platform.OS === 'android') {
    const [dialog] = openDialog.mock.lastCall;
    return { pick: (date) => dialog.onValueChange({}, date), clear: dialog.onNeutralButtonPress };
  }
  await screen.findByRole('button', { name: 'Done' });
  const [wheel] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
  return {
    async pick(date) {
      await fireEvent(wheel, 'change', { nativeEvent: { timestamp: date.getTime() } });
      await press('Done');
    },
    clear: () => press('Clear'),
  };
}

test('a picked time is not shifted by any zone', async () => {
  const onChange = jest.fn();
  await (await openPicker(onChange)).pick(new Date('2026-01-01T23:45:00Z'));
  expect(onChange.mock.calls).toEqual([['23:45']]);
});

test('a time that was picked by mistake can be cleared', async () => {
  const onChange = jest.fn();
  await (await openPicker(onChange)).clear();
  expect(onChange.mock.calls).toEqual([['']]);
});
