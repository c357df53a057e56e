import { screen } from '@testing-library/react-native';

import { setNetworkConnected } from '../../testing/device';
import { createAction } from '../../testing/factories';
import { pressButton, pressControl } from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';

test('without actions, the screen leads to Results', async () => {
  await renderReviewScreen('Actions');

  await pressButton('Choose a risk to act on');

  expect(screen.getByRole('tab', { name: 'Team' })).toBeOnTheScreen();
});

test('overdue actions come first and completed ones last', async () => {
  await renderReviewScreen('Actions', {
    actions: [
      createAction({ id: 'action-1', text: 'Task A', isCompleted: true }),
      createAction({ id: 'action-2', text: 'Task B' }),
      createAction({ id: 'action-3', text: 'Task C', dueDate: '2020-01-01' }),
    ],
  });

  const texts = screen
    .getAllByText(/^(Overdue|Open|Completed|Task .)$/)
    .map(({ props }) => props.children);
  expect(texts).toEqual(['Overdue', 'Task C', 'Open', 'Task B', 'Completed', 'Task A']);
});

test('"Assigned to me" hides the other actions', async () => {
  const assignee = { id: 'member-1', displayName: 'Alex Morgan' };
  await renderReviewScreen('Actions', {
    actions: [createAction(), createAction({ id: 'action-2', text: 'Hire a deputy', assignee })],
  });

  await pressControl('radio', 'Assigned to me');

  expect(screen.getByText('Hire a deputy')).toBeOnTheScreen();
  expect(screen.queryByText('Agree a spending cap')).toBeNull();
});

test.each([false, true])('the checkbox reverses isCompleted = %s', async (isCompleted) => {
  const { api } = await renderReviewScreen('Actions', { actions: [createAction({ isCompleted })] });
  api.onPatch('/actions/action-1').reply(200, createAction({ isCompleted: !isCompleted }));

  await pressControl('checkbox', 'Done: Agree a spending cap');

  expect(api.getBodies('PATCH /actions/action-1')).toEqual([{ isCompleted: !isCompleted }]);
});

test('an action that could not be completed stays open', async () => {
  const { api } = await renderReviewScreen('Actions', { actions: [createAction()] });
  await setNetworkConnected(api, false);

  await pressControl('checkbox', 'Done: Agree a spending cap');

  expect(screen.getByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('an action that the member may not edit has an explanation in place of controls', async () => {
  await renderReviewScreen('Actions', { actions: [createAction({ canEdit: false })] });

  expect(screen.getByText(/^An action can be changed by its author/)).toBeOnTheScreen();
  expect(screen.queryByRole(/checkbox|button/, { name: /Agree a spending cap/ })).toBeNull();
});
