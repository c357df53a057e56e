import { screen } from '@testing-library/react-native';

import { createErrorBody, createReview } from '../../testing/factories';
import { fillInput, pressButton, pressControl } from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';

test('Save sends the changes with the unchanged values', async () => {
  const review = createReview({ description: 'Think of the launch.' });
  const { api } = await renderReviewScreen('EditReview', { review });
  api.onPatch('/reviews/review-1').reply(200, review);
  await pressControl('radio', 'Monthly');
  await pressControl('checkbox', /I’m only facilitating/);

  await pressButton('Save');

  expect(api.getBodies('PATCH /reviews/review-1')).toEqual([
    {
      title: 'Q3 Project',
      description: 'Think of the launch.',
      cadence: 'monthly',
      isOwnerFacilitating: true,
    },
  ]);
});

test('a title that the server refuses stays in the field, with the reason', async () => {
  const { api } = await renderReviewScreen('EditReview');
  const errorBody = createErrorBody('invalid_input', 'Remove that character', { field: 'title' });
  api.onPatch('/reviews/review-1').reply(422, errorBody);
  await fillInput('Title', 'Q4 Project');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Remove that character/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Q4 Project');
});

test('Cancel asks before discarding a change to facilitating', async () => {
  await renderReviewScreen('EditReview');
  await pressControl('checkbox', /I’m only facilitating/);

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Cancel leaves an unchanged form at once', async () => {
  await renderReviewScreen('EditReview');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'New review' })).toBeOnTheScreen();
});
