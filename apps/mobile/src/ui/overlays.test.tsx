import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { ActionMenuButton } from './action-menu';
import { Button } from './button';
import { useConfirm, useToast } from './overlay-provider';
import { Sheet } from './sheet';
import { renderInKit } from './testing/render-in-kit';

const question = { title: 'Delete the session?', confirmLabel: 'Delete session' };
const press = (name) => userEvent.press(screen.getByRole('button', { name }));

function Asker({ onAnswer }) {
  const confirm = useConfirm();
  return <Button label="Ask" onPress={() => confirm(question).then(onAnswer)} />;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('confirm', () => {
  it.each([
    ['Delete session', true],
    ['Cancel', false],
    ['Close', false],
  ])('answers %s with %s', async (button, answer) => {
    const onAnswer = jest.fn();
    renderInKit(<Asker onAnswer={onAnswer} />);
    await press('Ask');
    await press(button);

    await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(answer));
    expect(screen.queryByText(question.title)).toBeNull();
  });

  it('opens inside an open sheet, and the back button closes it alone', async () => {
    const [onAnswer, onClose] = [jest.fn(), jest.fn()];
    renderInKit(
      <Sheet title="Session" onClose={onClose}>
        <Asker onAnswer={onAnswer} />
      </Sheet>,
    );
    await press('Ask');
    const [sheet, dialog] = screen.UNSAFE_getAllByType(Modal);
    expect(within(sheet).getByText(question.title)).toBeOnTheScreen();

    fireEvent(dialog, 'requestClose');
    await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(false));
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('toast', () => {
  function Deleter({ onUndo }) {
    const toast = useToast();
    const remove = () => toast('Deleted', { action: { label: 'Undo', onPress: onUndo } });
    return (
      <ActionMenuButton
        label="More"
        title="Week 1"
        actions={[{ label: 'Delete', onPress: remove }]}
      />
    );
  }

  async function deleteFromMenu(onUndo) {
    renderInKit(<Deleter onUndo={onUndo} />);
    await press('More');
    await press('Delete');
    await screen.findByText('Deleted');
  }

  it('outlives the menu that raised it, and runs its action once', async () => {
    const onUndo = jest.fn();
    await deleteFromMenu(onUndo);
    expect(screen.queryByText('Week 1')).toBeNull();

    await press('Undo');
    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });

  it('waits ten seconds for its action, then leaves', async () => {
    await deleteFromMenu(jest.fn());
    await act(() => jest.advanceTimersByTimeAsync(9000));
    expect(screen.getByText('Deleted')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.queryByText('Deleted')).toBeNull();
  });
});
