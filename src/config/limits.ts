// The server's limits, repeated so that input can be checked offline. Lengths count code points.

export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_LIBRARY_NAME_LENGTH = 80;
export const MIN_RISK_TITLE_LENGTH = 3;
export const MAX_RISK_TITLE_LENGTH = 120;
export const MAX_RISK_DESCRIPTION_LENGTH = 500;
export const MAX_CATEGORY_LENGTH = 60;
export const MAX_REVIEW_TITLE_LENGTH = 80;
export const MAX_REVIEW_DESCRIPTION_LENGTH = 500;
export const MAX_ACTION_TEXT_LENGTH = 200;
export const MAX_RISK_COUNT = 1000;

export const SIGN_IN_CODE_LENGTH = 6;
export const JOIN_CODE_LENGTH = 6;
export const MAX_MEMBER_COUNT = 200;
export const MAX_UPLOAD_MEGABYTES = 5;
