export { AddressField, type AddressValue } from './AddressField';
export { ConnectionBanner } from './ConnectionBanner';
export { DateTimeField } from './DateTimeField';
export { QueryView } from './QueryView';
