import { zodResolver } from '@hookform/resolvers/zod';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';

import { Button } from './button';
import { ChoiceField } from './choice-field';
import { DateField, TimeField } from './date-field';
import { NumberField } from './number-field';
import { SelectField } from './select-field';
import { renderInKit } from './testing/render-in-kit';
import { TextField } from './text-field';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const schema = z.object({
  link: z.string().startsWith('https://', 'Start with https://, as in https://example.org.'),
  seats: z.int().nullable(),
  day: z.string().nullable(),
  time: z.string(),
  weekdays: z.array(z.number()),
  room: z.number(),
});
const saved = {
  link: 'https://example.org',
  seats: 12,
  day: '2027-03-09',
  time: '19:00',
  weekdays: [1],
  room: 1,
};
const weekdays = ['Mon', 'Tue', 'Wed'].map((label, index) => ({ label, value: index + 1 }));
const rooms = Array.from({ length: 100 }, (_, value) => ({ value, label: `Room ${value}` }));

function Form({ onSave }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: saved,
  });
  return (
    <>
      <TextField control={control} name="link" label="Link" kind="url" />
      <NumberField control={control} name="seats" label="Seats" />
      <DateField control={control} name="day" label="Day" nullable />
      <TimeField control={control} name="time" label="Time" />
      <ChoiceField control={control} name="weekdays" label="Days" options={weekdays} multiple />
      <SelectField control={control} name="room" label="Where" options={rooms} />
      <Button label="Save" onPress={handleSubmit((values) => onSave(values))} />
    </>
  );
}

const onSave = jest.fn();
const press = (name, role = 'button') => userEvent.press(screen.getByRole(role, { name }));
const type = (label, text) => act(() => fireEvent.changeText(screen.getByLabelText(label), text));

async function pick(field, moment, { keep = true } = {}) {
  await press(field);
  if (Platform.OS === 'android') {
    const [{ onChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await act(async () => onChange({ type: keep ? 'set' : 'dismissed' }, moment));
  } else {
    fireEvent(screen.getByTestId('wall-clock-picker'), 'change', { type: 'set' }, moment);
    await press(keep ? 'Done' : 'Close');
  }
}

beforeEach(() => {
  onSave.mockClear();
  renderInKit(<Form onSave={onSave} />);
});

it("shows the schema's sentence whole, and keeps what was typed", async () => {
  await type('Link', 'example.org');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Start with https://, as in https://example.org.',
  );
  expect(screen.getByLabelText('Link')).toHaveDisplayValue('example.org');
  expect(onSave).not.toHaveBeenCalled();
});

it('refuses a fraction rather than reading it as another number, and takes empty as null', async () => {
  await type('Seats', '1.5');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number.');
  expect(screen.getByLabelText('Seats')).toHaveDisplayValue('1.5');
  expect(onSave).not.toHaveBeenCalled();

  await type('Seats', '');
  await press('Save');
  expect(onSave).toHaveBeenCalledWith({ ...saved, seats: null });
});

it("stores the date and time that the phone's picker showed", async () => {
  await pick('Day, Tue 9 Mar 2027', new Date(2027, 3, 5, 23, 45));
  await pick('Time, 19:00', new Date(2021, 5, 15, 0, 30));
  await press('Save');

  expect(onSave).toHaveBeenCalledWith({ ...saved, day: '2027-04-05', time: '00:30' });
});

it('keeps the date when the picker is dismissed, and empties it on Clear', async () => {
  await pick(/^Day,/, new Date(2027, 3, 5), { keep: false });
  expect(screen.getByText('Tue 9 Mar 2027')).toBeOnTheScreen();

  await press('Clear Day');
  await press('Save');
  expect(onSave).toHaveBeenCalledWith({ ...saved, day: null });
});

it('toggles several choices', async () => {
  await press('Wed', 'checkbox');
  await press('Tue', 'checkbox');
  await press('Mon', 'checkbox');
  await press('Save');

  expect(onSave).toHaveBeenCalledWith({ ...saved, weekdays: [3, 2] });
});

it('finds an option beyond the first rows of a long list', async () => {
  await press('Where, Room 1');
  expect(screen.getByText('40 more. Search to narrow the list.')).toBeOnTheScreen();

  await type('Search', '97 room');
  await press('Room 97', 'radio');
  await press('Save');
  expect(onSave).toHaveBeenCalledWith({ ...saved, room: 97 });
});
