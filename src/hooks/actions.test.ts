import { useActions, useCreateAction, useDeleteAction, useSetActionCompleted } from './actions';
import { useReviews } from './reviews';
import { createAction } from '../testing/factories';
import { renderHookWithReview } from '../testing/renderHookWithProviders';

const DATED_ACTION = createAction({ id: 'dated', dueDate: '2027-02-01' });
const NEW_ACTION = createAction({
  id: 'new',
  dueDate: '2027-03-01',
  assignee: { id: 'member-1', displayName: 'Alex Morgan' },
});

function useActionHooks() {
  return {
    actionIds: useActions('review-1').data?.map(({ id }) => id),
    assignedCount: useReviews().data?.[0]?.assignedActionCount,
    createAction: useCreateAction('review-1').mutate,
    setCompleted: useSetActionCompleted('review-1').mutate,
    deleteAction: useDeleteAction('review-1', 'dated').mutate,
  };
}

async function renderActions() {
  const view = await renderHookWithReview(useActionHooks, {
    actions: [DATED_ACTION, createAction({ id: 'undated' })],
  });
  view.api.onPost('/reviews/review-1/actions').reply(200, NEW_ACTION);
  return view;
}

test('a new action is listed by its due date', async () => {
  const { result, runAction } = await renderActions();
  await runAction((hooks) => hooks.createAction({ riskId: 'risk-1', text: 'Call the supplier' }));
  expect(result.current.actionIds).toEqual(['dated', 'new', 'undated']);
});

test('an action assigned to the user is counted on Home', async () => {
  const { result, runAction } = await renderActions();
  await runAction((hooks) => hooks.createAction({ riskId: 'risk-1', text: 'Call the supplier' }));
  expect(result.current.assignedCount).toBe(1);
});

test('a completed action moves below the open ones', async () => {
  const { api, result, runAction } = await renderActions();
  api.onPatch('/actions/dated').reply(200, { ...DATED_ACTION, isCompleted: true });
  await runAction(({ setCompleted }) => setCompleted({ actionId: 'dated', isCompleted: true }));
  expect(result.current.actionIds).toEqual(['undated', 'dated']);
});

test('a deleted action goes from the list', async () => {
  const { api, result, runAction } = await renderActions();
  api.onDelete('/actions/dated').reply(204);
  await runAction(({ deleteAction }) => deleteAction());
  expect(result.current.actionIds).toEqual(['undated']);
});
