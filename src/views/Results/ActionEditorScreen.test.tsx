import { act, screen } from '@testing-library/react-native';

import { advanceTime, setAppState, setNetworkConnected } from '../../testing/device';
import {
  createAction,
  createCurrentMember,
  createErrorBody,
  createMember,
  createReview,
} from '../../testing/factories';
import {
  fillInput,
  pressAndroidBack,
  pressButton,
  pressControl,
  testOnAndroid,
} from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';

const UPDATE_ROUTE = 'PATCH /actions/action-1';
const ACTION = createAction({
  assignee: { id: 'member-1', displayName: 'Alex Morgan' },
  dueDate: '2040-03-01',
});

async function openEditor(colleagues = [createMember()]) {
  const review = createReview({ members: [createCurrentMember(), ...colleagues] });
  const view = await renderReviewScreen('Actions', { review, actions: [ACTION] });
  view.api.onPatch('/actions/action-1').reply(200, ACTION);
  await pressButton('Agree a spending cap');
  return view;
}

async function chooseAssignee(name: string) {
  await pressButton(/^Assignee/);
  await pressControl('radio', name);
}

test('a new action needs only its text', async () => {
  const { api } = await renderReviewScreen('Results');
  api.onPost('/reviews/review-1/actions').reply(200, createAction());
  await pressButton('Key person leaves');
  await pressButton('Add action');

  await fillInput('Action', ' Hire a deputy ');
  await pressButton('Save');

  expect(api.getBodies('POST /reviews/review-1/actions')).toEqual([
    { riskId: 'risk-2', text: 'Hire a deputy', assigneeId: null, dueDate: null },
  ]);
});

test.each([
  ['Say what needs to be done.', '  '],
  ['Use at most 200 characters. This has 201.', 'x'.repeat(201)],
])('invalid text is refused with "%s"', async (expectedMessage, text) => {
  await openEditor();

  await fillInput('Action', text);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a failed save keeps the text', async () => {
  const { api } = await openEditor();
  await fillInput('Action', 'Freeze hiring');
  await setNetworkConnected(api, false);

  await pressButton('Save');

  expect(screen.getByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Action')).toHaveDisplayValue('Freeze hiring');
});

test('the text stays when a colleague deletes the action meanwhile', async () => {
  const { server } = await openEditor();
  await fillInput('Action', 'Freeze hiring');

  await setAppState('background');
  server.actions = [];
  await advanceTime(60_000);
  await setAppState('active');

  expect(screen.getByLabelText('Action')).toHaveDisplayValue('Freeze hiring');
});

test('leaving an edited form asks first', async () => {
  await openEditor();
  await fillInput('Action', 'Freeze hiring');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a confirmed deletion returns to the list without the action', async () => {
  const { api } = await openEditor();
  api.onDelete('/actions/action-1').reply(204);

  await pressButton('Delete action');
  await pressButton('Delete');

  expect(await screen.findByText('No actions yet')).toBeOnTheScreen();
});

describe('assignee', () => {
  test.each([
    ['Priya Nair', 'member-2'],
    ['Unassigned', null],
  ])('choosing %s changes only the assignee', async (name, assigneeId) => {
    const { api } = await openEditor();

    await chooseAssignee(name);
    await pressButton('Save');

    expect(api.getBodies(UPDATE_ROUTE)).toEqual([{ assigneeId }]);
  });

  test('someone who is only invited is not offered', async () => {
    await openEditor([createMember({ status: 'invited' })]);

    await pressButton(/^Assignee/);

    expect(screen.getByRole('radio', { name: 'Alex Morgan (you)' })).toBeChecked();
    expect(screen.queryByText('Priya Nair')).toBeNull();
  });

  test('one of 200 members is found by search', async () => {
    const colleagues = Array.from({ length: 198 }, (_, index) =>
      createMember({ id: `colleague-${index}` }),
    );
    await openEditor([...colleagues, createMember({ displayName: 'Zoë Weber' })]);
    await pressButton(/^Assignee/);

    await fillInput('Search members', 'zoe');

    expect(screen.getByRole('radio')).toHaveTextContent(/Zoë Weber/);
  });

  test('the server’s refusal shows by the field', async () => {
    const { api } = await openEditor();
    const detail = 'The assignee must be someone who has joined this review';
    api.failNextRequest(
      UPDATE_ROUTE,
      422,
      createErrorBody('invalid_input', detail, { field: 'assigneeId' }),
    );

    await chooseAssignee('Priya Nair');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: detail })).toBeOnTheScreen();
  });

  testOnAndroid('Back closes the picker before the form', async () => {
    await openEditor();
    await pressButton(/^Assignee/);

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Edit action' })).toBeOnTheScreen();
  });
});

describe('due date', () => {
  async function openDatePicker() {
    const { api, services } = await openEditor();
    await pressButton('Due date, 1 Mar 2040');
    return { api, getPickerProps: () => services.DatePicker.mock.lastCall![0] };
  }

  test('the picker opens on the due date', async () => {
    const { getPickerProps } = await openDatePicker();

    expect(getPickerProps().initialDate).toEqual(new Date(2040, 2, 1));
  });

  test('the picked day is saved without a time', async () => {
    const { api, getPickerProps } = await openDatePicker();

    await act(async () => getPickerProps().onSelect(new Date(2040, 3, 30, 23, 45)));
    await pressButton('Save');

    expect(api.getBodies(UPDATE_ROUTE)).toEqual([{ dueDate: '2040-04-30' }]);
  });

  test('the picker stays open until it is dismissed', async () => {
    const { getPickerProps } = await openDatePicker();

    await act(async () => getPickerProps().onSelect(new Date(2040, 3, 1)));

    expect(screen.getByRole('button', { name: 'Due date, 1 Apr 2040' })).toBeExpanded();
  });

  test('the picker keeps its props when the form renders again', async () => {
    const { getPickerProps } = await openDatePicker();
    const initialProps = getPickerProps();

    await fillInput('Action', 'Freeze hiring');

    expect(getPickerProps()).toEqual(initialProps);
  });

  test('a shortcut counts from today', async () => {
    jest.setSystemTime(new Date(2027, 0, 28));
    const { api } = await openEditor();

    await pressControl('checkbox', 'In a week');
    await pressButton('Save');

    expect(api.getBodies(UPDATE_ROUTE)).toEqual([{ dueDate: '2027-02-04' }]);
  });

  test('it can be cleared', async () => {
    const { api } = await openEditor();

    await pressButton('Clear due date');
    await pressButton('Save');

    expect(api.getBodies(UPDATE_ROUTE)).toEqual([{ dueDate: null }]);
  });
});
