import {t} from '@lingui/core/macro'

import {Section} from '#/components/Row'
import {Screen, ScrollBody} from '#/components/Screen'
import {Segments} from '#/components/Tabs'
import {attempt} from '#/state/overlays'
import {changeSettings, useSetting} from '#/state/settings'

export function SettingsScreen() {
  return (
    <Screen title={t`設定`}>
      <ScrollBody>
        <Section title={t`文字サイズ`}>
          <Segments
            label={t`文字サイズ`}
            selected={useSetting('textSize')}
            onSelect={textSize => attempt(() => changeSettings({textSize}))}
            items={[
              {id: 'xs', label: t`極小`},
              {id: 's', label: t`小`},
              {id: 'm', label: t`標準`},
              {id: 'l', label: t`大`},
            ]}
          />
        </Section>
      </ScrollBody>
    </Screen>
  )
}
