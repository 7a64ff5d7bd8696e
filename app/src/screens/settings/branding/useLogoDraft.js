import { useEffect, useEffectEvent, useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useLogoUri } from '../../../hooks/useLogoUri.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { getErrorMessage } from '../../../i18n/getErrorMessage.js';

// Android can destroy the activity while the image picker is open, so the form's values are stored meanwhile.
const FORM_VALUES_PREFERENCE = 'interruptedBrandingValues';

/** The unsaved logo of the branding `form`. `change` is undefined (unchanged), null (removed) or `{ uri }`. */
export function useLogoDraft(form) {
  const { imagePicker } = usePlatform();
  const { logos, store } = useWorkspaceServices();
  const savedUri = useLogoUri();
  const { runAction, isRunning } = useAsyncAction();
  const [change, setChange] = useState(undefined);
  const [errorMessage, setErrorMessage] = useState(null);

  async function prepareFirstImage(getImages) {
    setErrorMessage(null);
    try {
      const [image] = await getImages();
      if (image) setChange(await logos.prepareLogo(image.uri));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    await store.setPreference(FORM_VALUES_PREFERENCE, null);
  }

  const pickLogo = () =>
    runAction(async () => {
      await store.setPreference(FORM_VALUES_PREFERENCE, form.getValues());
      await prepareFirstImage(() => imagePicker.pickImages({ allowsMultiple: false }));
    });

  const resumeInterruptedPick = useEffectEvent(() => {
    const storedValues = store.state.getState().preferences[FORM_VALUES_PREFERENCE];
    if (!storedValues) return;
    form.reset(storedValues, { keepDefaultValues: true });
    runAction(() => prepareFirstImage(() => imagePicker.getPendingImages()));
  });
  useEffect(() => resumeInterruptedPick(), []);

  return {
    change,
    uri: change === undefined ? savedUri : change?.uri,
    errorMessage,
    isPreparing: isRunning,
    pickLogo,
    removeLogo: () => setChange(null),
  };
}
