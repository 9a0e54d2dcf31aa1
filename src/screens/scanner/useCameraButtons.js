import { useState } from 'react';
import {
  ZapIcon,
  ZapOffIcon,
  ZoomInIcon,
  ZoomOutIcon,
} from '../../components/display/icons.js';
import { t } from '../../i18n/index.js';

// A phone that needs the zoom needs it for every scan, so the next scanner opens with it.
let wasZoomed = false;

const asSwitch = (isOn, turn, props) => ({
  role: 'switch',
  'aria-checked': isOn,
  onPress: () => turn(!isOn),
  ...props,
});

/** The zoom and the torch, with title-band buttons for those that this camera has. */
export default function useCameraButtons({ hasZoom, hasTorch }) {
  const [torch, setTorch] = useState(false);
  const [zoomed, setZoomed] = useState(wasZoomed);

  function keepZoomed(isOn) {
    wasZoomed = isOn;
    setZoomed(isOn);
  }

  const buttons = [
    hasZoom &&
      asSwitch(zoomed, keepZoomed, {
        icon: zoomed ? ZoomOutIcon : ZoomInIcon,
        label: t('scanner.zoom'),
      }),
    hasTorch &&
      asSwitch(torch, setTorch, {
        icon: torch ? ZapIcon : ZapOffIcon,
        label: t('scanner.torch'),
      }),
  ].filter(Boolean);
  return { torch, zoomed, buttons };
}
