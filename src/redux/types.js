/** @import { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit' */
/** @import { Services } from './api' */

/** @typedef {ReturnType<typeof import('./reducer').rootReducer>} RootState */
/** @typedef {ThunkDispatch<RootState, Services, UnknownAction>} AppDispatch */
/** @typedef {TypedStartListening<RootState, AppDispatch, Services>} Listen */

/**
 * @template [Result=void]
 * @typedef {ThunkAction<Result, RootState, Services, UnknownAction>} Thunk
 */

export {};
