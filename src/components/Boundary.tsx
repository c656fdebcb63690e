import {t} from '@lingui/core/macro'
import {Component, type ReactNode} from 'react'

import {space} from '#/theme'

import {Callout} from './Callout'

type Props = {
  /** A recycled row passes its item, so that the next item gets a fresh try. */
  resetKey?: unknown
  fallback?: ReactNode
  children: ReactNode
}
type State = {failed: boolean; resetKey?: unknown}

/** Keeps a rendering fault to the row or screen that has it. */
export class Boundary extends Component<Props, State> {
  override state: State = {failed: false}

  static getDerivedStateFromError(): State {
    return {failed: true}
  }

  static getDerivedStateFromProps(
    {resetKey}: Props,
    state: State,
  ): State | null {
    return resetKey === state.resetKey ? null : {failed: false, resetKey}
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children
    return (
      this.props.fallback ?? (
        <Callout
          tone="warning"
          text={t`この内容は表示できません。`}
          style={{margin: space.md}}
        />
      )
    )
  }
}
