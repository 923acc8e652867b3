export {toApiError, type ApiError} from './apiError';
export * from './generated';
