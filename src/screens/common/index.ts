export { AddressField, type AddressValue } from './AddressField';
export { ColleagueSheet } from './ColleagueSheet';
export { ConnectionBanner } from './ConnectionBanner';
export { DateTimeField } from './DateTimeField';
export { InlineQueryView } from './InlineQueryView';
export { MarkMissedSheet } from './MarkMissedSheet';
export { PROVIDER_TYPES, WEEKDAYS } from './options';
export { QueryView } from './QueryView';
export { SubmitScreen } from './SubmitScreen';
