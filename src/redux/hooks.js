import { useDispatch, useSelector } from 'react-redux';

/** @import { UseDispatch, UseSelector } from 'react-redux' */
/** @import { AppDispatch, RootState } from './types' */

export const useAppDispatch = /** @type {UseDispatch<AppDispatch>} */ (useDispatch);
export const useAppSelector = /** @type {UseSelector<RootState>} */ (useSelector);
