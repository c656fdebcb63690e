import {t} from '@lingui/core/macro'
import {usePreventRemove} from '@react-navigation/native'
import {useEffect, useState} from 'react'
import {View} from 'react-native'

import {Screen} from '#/components/Screen'
import {Text} from '#/components/Text'
import {
  findNewKey,
  goToBackup,
  type NewKey,
  putNewKeyAside,
} from '#/keys/newKey'
import type {ScreenProps} from '#/lib/routes'
import {attempt, showError} from '#/state/overlays'
import {radius, space, themed} from '#/theme'

import {BackupStep, CheckStep, IntroStep, NameStep} from './CreateSteps'
import {Protected} from './Protected'

const STEPS = ['intro', 'backup', 'check', 'name'] as const

function StepCount({step}: {step: (typeof STEPS)[number]}) {
  const styles = useStyles()
  const number = STEPS.indexOf(step) + 1
  const total = STEPS.length
  return (
    <View style={styles.count}>
      <View aria-hidden style={styles.segments}>
        {STEPS.map((name, i) => (
          <View
            key={name}
            style={[styles.segment, i < number && styles.reached]}
          />
        ))}
      </View>
      <Text bold color="secondary">{t`ステップ ${number} / ${total}`}</Text>
    </View>
  )
}

export function CreateScreen({navigation}: ScreenProps<'KeyCreate'>) {
  const [newKey, setNewKey] = useState<NewKey | 'none' | 'loading'>('loading')
  // Anyone holding the phone can come back to a waiting key, so only the visit that made it skips the lock.
  const [unlocked, setUnlocked] = useState(false)
  useEffect(() => {
    findNewKey()
      .then(found => (found?.putAside ? putNewKeyAside(false) : found))
      .catch(error => void showError(error))
      .then(found => setNewKey(found ?? 'none'))
  }, [])

  const step = typeof newKey === 'string' ? 'intro' : newKey.step
  const backToKey = () => attempt(async () => setNewKey(await goToBackup()))
  // Every way back from the check shows the key again. Any other leaves the key waiting.
  usePreventRemove(step !== 'intro', ({data: {action}}) => {
    if (step === 'check' && ['GO_BACK', 'POP'].includes(action.type))
      return void backToKey()
    void putNewKeyAside(true)
      .catch(() => {})
      .then(() => navigation.dispatch(action))
  })

  return (
    <Screen title={t`鍵を作成`}>
      {newKey !== 'loading' && (
        <Protected step={step}>
          <StepCount step={step} />
          {newKey === 'none' ? (
            <IntroStep
              onNext={(made, isFresh) => {
                setUnlocked(isFresh)
                setNewKey(made)
              }}
            />
          ) : newKey.step === 'backup' ? (
            <BackupStep
              unlocked={unlocked}
              onUnlock={() => setUnlocked(true)}
              onNext={setNewKey}
              onDiscard={() => setNewKey('none')}
            />
          ) : newKey.step === 'check' ? (
            <CheckStep
              asked={newKey.asked}
              onNext={setNewKey}
              onBack={backToKey}
            />
          ) : (
            <NameStep onBack={backToKey} />
          )}
        </Protected>
      )}
    </Screen>
  )
}

const useStyles = themed(colors => ({
  count: {gap: space.md},
  segments: {flexDirection: 'row', gap: space.xs},
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  reached: {backgroundColor: colors.accent},
}))
