import type {LinkService} from '../../services/LinkService';
import type {AppThunk} from '../storeTypes';
import {toastShown} from '../toast/toastSlice';

function openLink(
  open: (links: LinkService) => Promise<void>,
  destination: string,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {links}) =>
    open(links).catch(() => {
      dispatch(
        toastShown({kind: 'error', message: `Couldn’t open ${destination}.`}),
      );
    });
}

/** Opens Circlet's page in the Settings app. */
export function openSystemSettings(): AppThunk<Promise<void>> {
  return openLink(links => links.openSettings(), 'Settings');
}

/** Opens one of the server's pages in the browser. */
export function openWebPage(
  page: 'support' | 'privacy',
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {apiUrl}) => {
    const url = `${apiUrl}/${page}`;
    return dispatch(openLink(links => links.openUrl(url), url));
  };
}
