import {createAction} from '@reduxjs/toolkit';

/** Declared apart from the slice, which imports the API that dispatches it. */
export const sessionExpired = createAction('session/expired');
