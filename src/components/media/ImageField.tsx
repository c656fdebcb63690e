import {t} from '@lingui/core/macro'
import ImageIcon from 'lucide-react-native/icons/image'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import {useEffect, useEffectEvent, useState} from 'react'
import {View} from 'react-native'

import {webUrl} from '#/lib/url'
import {attempt} from '#/state/overlays'
import {assertNoSecret} from '#/state/secretGuard'
import {radius, space} from '#/theme'

import {Thumbnail} from '../Avatar'
import {IconButton} from '../Button'
import {Field, LITERAL_INPUT} from '../Field'
import {AttachmentStrip} from './AttachmentStrip'
import {useAttachments} from './useAttachments'

type Props = {
  label: string
  defaultValue?: string
  onChange(url: string): void
  /** True while a chosen image has not arrived. The form should not be sent meanwhile. */
  onBusyChange?(busy: boolean): void
  error?: string
  hint?: string
  testID?: string
}

/** An image's URL: typed, or filled in by uploading a photo. */
export function ImageField({
  defaultValue = '',
  onChange,
  onBusyChange,
  ...field
}: Props) {
  const {label} = field
  const [uploads, setUploads] = useState({count: 0, url: defaultValue})
  // Set only once typing has ended: a half-typed address would be a request to some other host.
  const [shown, setShown] = useState('')
  const [typed, setTyped] = useState(defaultValue)
  const attachments = useAttachments([], {
    most: 1,
    onUploaded({url}) {
      setUploads(({count}) => ({count: count + 1, url}))
      setTyped(url)
      setShown(url)
      onChange(url)
    },
  })
  const busy = !attachments.ready
  const arrived = attachments.full && attachments.ready
  const report = useEffectEvent((value: boolean) => onBusyChange?.(value))
  const clear = useEffectEvent(() => attachments.reset())
  useEffect(() => {
    if (!busy) return
    report(true)
    return () => report(false)
  }, [busy])
  useEffect(() => {
    if (arrived) clear()
  }, [arrived])
  const show = () =>
    void attempt(() => assertNoSecret(typed).then(() => setShown(typed)))
  // A reopened draft may hold an address that was stopped when it was typed.
  const showFirst = useEffectEvent(show)
  useEffect(() => showFirst(), [])

  return (
    <View style={{gap: space.sm}}>
      <Field
        {...field}
        {...LITERAL_INPUT}
        key={uploads.count}
        defaultValue={uploads.url}
        inputMode="url"
        placeholder="https://"
        onChangeText={text => {
          // The typed address replaces a photo that has not arrived.
          if (busy) attachments.reset()
          setTyped(text)
          onChange(text)
        }}
        onBlur={show}
        before={
          <Thumbnail
            url={shown === typed ? webUrl(shown) : undefined}
            size={32}
            radius={radius.xs}
            fallback={ImageIcon}
          />
        }
        after={
          <IconButton
            label={t`${label}を写真から選ぶ`}
            icon={ImagePlus}
            color="link"
            disabled={busy}
            onPress={attachments.pick}
          />
        }
      />
      {busy && <AttachmentStrip attachments={attachments} />}
    </View>
  )
}
