export {toApiError} from './apiError';
export * from './generated';
