import { catalogueApi } from './catalogueApi';

const { createListing, updateListing } = catalogueApi.endpoints;

/**
 * Returns `saveListing(content, {isAutosave})`, which creates or updates one listing. Saves run
 * in order, so a slow autosave cannot overwrite a later save.
 *
 * `isResumed` says that an earlier run of the app may already have created the new listing.
 * Once `isCancelled()` is true, queued and later saves reject without a request.
 */
export const createListingSaver = ({
  dispatch,
  listingId,
  isNew,
  isResumed,
  isCancelled = () => false,
}) => {
  let isCreated = !isNew;
  let mayExist = isResumed;
  let previousSave = Promise.resolve();

  const sendRequest = (endpoint, argument) =>
    isCancelled()
      ? Promise.reject(
          new Error(`The saver of listing ${listingId} is cancelled`),
        )
      : dispatch(endpoint.initiate(argument, { track: false })).unwrap();

  const sendContent = async (content, isAutosave) => {
    if (!isCreated) {
      // A repeated POST returns the first result, so only the PATCH below stores newer content.
      const needsUpdate = mayExist;
      mayExist = true;
      await sendRequest(createListing, {
        listingContent: { ...content, id: listingId },
        isAutosave,
      });
      isCreated = true;
      if (!needsUpdate) {
        return;
      }
    }
    await sendRequest(updateListing, {
      id: listingId,
      listingContent: content,
      isAutosave,
    });
  };

  return (content, { isAutosave = false } = {}) => {
    const send = () => sendContent(content, isAutosave);
    previousSave = previousSave.then(send, send);
    return previousSave;
  };
};
