export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_ITEM_NAME_LENGTH = 80;
export const MAX_ITEM_COUNT = 300;
export const MAX_MEMBER_COUNT = 10;
