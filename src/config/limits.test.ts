import * as limits from './limits';
import openApi from '../../server/openapi.json';

test.each([
  ['SignInCodeInput.properties.email.maxLength', limits.MAX_EMAIL_LENGTH],
  ['UserUpdate.properties.displayName.maxLength', limits.MAX_DISPLAY_NAME_LENGTH],
  ['LibraryInput.properties.name.maxLength', limits.MAX_LIBRARY_NAME_LENGTH],
  ['LibraryInput.properties.risks.maxItems', limits.MAX_RISK_COUNT],
  ['ResponsesInput.properties.responses.maxItems', limits.MAX_RISK_COUNT],
  ['RiskInput.properties.title.minLength', limits.MIN_RISK_TITLE_LENGTH],
  ['RiskInput.properties.title.maxLength', limits.MAX_RISK_TITLE_LENGTH],
  ['RiskInput.properties.description.maxLength', limits.MAX_RISK_DESCRIPTION_LENGTH],
  ['RiskInput.properties.category.maxLength', limits.MAX_CATEGORY_LENGTH],
  ['ReviewInput.properties.title.maxLength', limits.MAX_REVIEW_TITLE_LENGTH],
  ['ReviewInput.properties.description.maxLength', limits.MAX_REVIEW_DESCRIPTION_LENGTH],
  ['ActionInput.properties.text.maxLength', limits.MAX_ACTION_TEXT_LENGTH],
])("the app's limit equals the server's %s", (path, limit) => {
  expect(openApi.components.schemas).toHaveProperty(path, limit);
});
