import {t} from '@lingui/core/macro'
import {useIsFocused} from '@react-navigation/native'
import {Image} from 'expo-image'
import {useVideoPlayer, VideoView} from 'expo-video'
import Play from 'lucide-react-native/icons/play'
import Radio from 'lucide-react-native/icons/radio'
import {useEffect, useEffectEvent, useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {Boundary} from '#/components/Boundary'
import {Button} from '#/components/Button'
import {Icon} from '#/components/Icon'
import {Text} from '#/components/Text'
import type {LiveEvent, LiveState} from '#/nostr/live'
import {contentWarningOf} from '#/nostr/note'
import {openLink} from '#/state/navigation'
import {radius, space, themed} from '#/theme'

/**
 * Android guesses the format from the end of the path alone. It would take `.ism` for
 * Smooth Streaming, which expo-video leaves out, and throw where nobody can catch it.
 */
const HLS = /m3u8|\.isml?\b/i

function Video({url, onFail}: {url: string; onFail(): void}) {
  const styles = useStyles()
  const player = useVideoPlayer({
    uri: url,
    contentType: HLS.test(url) ? 'hls' : 'auto',
  })
  const fail = useEffectEvent(onFail)
  useEffect(() => {
    let started = false
    // Asked to play what it cannot load, a browser throws where nobody can catch it.
    function follow({status}: {status: string}) {
      if (status === 'error') fail()
      if (status !== 'readyToPlay' || started) return
      started = true
      player.play()
    }
    const subscription = player.addListener('statusChange', follow)
    follow(player)
    return () => subscription.remove()
  }, [player])
  return (
    <VideoView
      testID="video"
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      fullscreenOptions={{enable: true}}
      style={styles.video}
    />
  )
}

/** The broadcast's picture, and after a tap its video. Until then the video's host is not contacted. */
export function Stream({live, state}: {live: LiveEvent; state: LiveState}) {
  const styles = useStyles()
  const [stage, setStage] = useState<'still' | 'playing' | 'failed'>('still')
  // A screen beneath another stays mounted, and would go on making sound.
  if (!useIsFocused() && stage === 'playing') setStage('still')
  const warned = contentWarningOf(live.event) !== undefined
  const url = {
    live: live.streaming,
    planned: undefined,
    ended: live.recording,
  }[state]

  function content() {
    if (url && stage === 'playing') {
      return (
        // iOS throws for an address that it cannot parse, which must not take the chat with it.
        <Boundary key={url}>
          <Video url={url} onFail={() => setStage('failed')} />
        </Boundary>
      )
    }
    if (url && stage === 'failed') {
      return (
        <View style={styles.failure}>
          <Text role="alert" center leading="post">
            {t`再生できません。配信が止まっているか、この端末が対応していない形式です。`}
          </Text>
          <View style={styles.actions}>
            <Button
              size="small"
              label={t`再試行`}
              onPress={() => setStage('playing')}
            />
            <Button
              look="ghost"
              size="small"
              label={t`ブラウザで開く`}
              onPress={() => openLink(url)}
            />
          </View>
        </View>
      )
    }
    const play = state === 'live' ? t`再生` : t`録画を再生`
    const absence = {
      live: t`再生できる配信URLがありません`,
      planned: t`配信はまだ始まっていません`,
      ended: t`配信は終了しました`,
    }[state]
    return (
      <>
        <View style={styles.mark}>
          <Icon icon={Radio} size={120} color="divider" />
        </View>
        {!!live.image && !warned && (
          <Image
            source={live.image}
            alt=""
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
        {url ? (
          <Button
            icon={Play}
            label={warned ? t`${play}（閲覧注意）` : play}
            onPress={() => setStage('playing')}
          />
        ) : (
          <View style={styles.note}>
            <Text bold center color="onInverted">
              {absence}
            </Text>
          </View>
        )}
      </>
    )
  }
  return (
    <View testID="stream" style={styles.frame}>
      {content()}
    </View>
  )
}

const useStyles = themed(colors => ({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    flexShrink: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  video: {width: '100%', height: '100%'},
  mark: {position: 'absolute'},
  note: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.inverted,
  },
  failure: {gap: space.xs, paddingHorizontal: space.xl},
  actions: {flexDirection: 'row', justifyContent: 'center', gap: space.sm},
}))
