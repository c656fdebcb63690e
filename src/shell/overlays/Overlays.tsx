import {Lightbox} from '#/components/post/Lightbox'
import {useOverlays} from '#/state/overlays'

import {SheetHost} from './SheetHost'
import {ToastHost} from './ToastHost'

export function Overlays() {
  // An open sheet covers everything, so it shows the toast itself.
  const covered = useOverlays(state => !!state.sheet)
  return (
    <>
      <Lightbox />
      <SheetHost />
      {!covered && <ToastHost />}
    </>
  )
}
