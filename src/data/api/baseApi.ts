import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {toApiError, type ApiError} from './apiError';
import {sendRequest, type ApiRequest} from './sendRequest';

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  {dispatch, signal},
) => {
  try {
    return {data: await dispatch(sendRequest({...request, signal}))};
  } catch (error) {
    return {error: toApiError(error)};
  }
};

/** The API without endpoints. `generated.ts` injects them. */
export const baseApi = createApi({
  baseQuery,
  // By default, one slow request delays every refetch after an inbox event.
  invalidationBehavior: 'immediately',
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
