import { contract } from '@lectern/core/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { serve } from '@/testing/fake-server';
import { makeMe } from '@/testing/members';
import { renderApp } from '@/testing/render-app';

test('an admin switches a kind of reminder off, and its SMS switch goes with it', async () => {
  const me = makeMe('admin');
  const setting = { kind: 'homeworkDue', isOn: true, bySms: false };
  serve(contract.institutions.settings, { ...me.institution, smsSender: 'Northside' });
  serve(contract.notices.settings, () => ({ items: [{ ...setting }] }));
  const updates = serve(contract.notices.update, ({ input }) => ({
    items: [Object.assign(setting, input)],
  }));
  await renderApp('/settings?tab=notices', me);
  expect(await screen.findByText('Also by SMS')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('switch', { name: /Homework is due soon/ }));

  await waitFor(() => expect(screen.queryByText('Also by SMS')).toBeNull());
  expect(updates).toMatchObject([{ input: { kind: 'homeworkDue', isOn: false } }]);
});
