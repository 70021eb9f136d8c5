import { getApiUrl } from '../../services/httpClient';

/** The web page of `listing`, or of `firm` without one. It opens the app where that is installed. */
export const buildShareUrl = ({ firm, listing }) =>
  `${getApiUrl()}${listing ? `/l/${listing.id}` : `/f/${firm.id}`}`;
