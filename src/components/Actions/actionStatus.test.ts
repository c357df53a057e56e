import { describeAction, getActionStatus } from './actionStatus';
import { createAction } from '../../testing/factories';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 22, 23, 59)));

test.each([
  [{ dueDate: '2027-01-21' }, 'overdue'],
  [{ dueDate: '2027-01-22' }, 'open'],
  [{ dueDate: null }, 'open'],
  [{ dueDate: '2027-01-21', isCompleted: true }, 'completed'],
])('late on 22 January, the action %j is %s', (fields, expectedStatus) => {
  expect(getActionStatus(createAction(fields))).toBe(expectedStatus);
});

test.each([
  [{ dueDate: '2027-01-21' }, 'Mina · was due 21 Jan'],
  [{ dueDate: '2027-01-22' }, 'Mina · due today'],
  [{ dueDate: '2027-03-01' }, 'Mina · due 1 Mar'],
  [{ dueDate: '2028-03-01' }, 'Mina · due 1 Mar 2028'],
  [{ isCompleted: true }, 'Mina · done'],
  [{ assignee: null }, 'Unassigned'],
])('the action %j reads "%s"', (fields, expectedText) => {
  const action = createAction({ assignee: { id: 'member-2', displayName: 'Mina' }, ...fields });

  expect(describeAction(action)).toBe(expectedText);
});
