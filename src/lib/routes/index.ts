import type {NativeStackScreenProps} from '@react-navigation/native-stack'
import type {ComponentType} from 'react'

import {accountPaths, type AccountRoutes} from './accounts'
import {articlePaths, type ArticleRoutes} from './articles'
import {collectionPaths, type CollectionRoutes} from './collections'
import {communityPaths, type CommunityRoutes} from './community'
import type {Paths} from './paths'
import {peoplePaths, type PeopleRoutes} from './people'
import {postPaths, type PostRoutes} from './posts'
import {readerPaths, type ReaderRoutes} from './reader'
import {searchPaths, type SearchRoutes} from './search'
import {settingsPaths, type SettingsRoutes} from './settings'

/** Parameters are strings because each also appears in a link. None is ever a secret. */
export type Routes = AccountRoutes &
  ArticleRoutes &
  CollectionRoutes &
  CommunityRoutes &
  PeopleRoutes &
  PostRoutes &
  ReaderRoutes &
  SearchRoutes &
  SettingsRoutes

export type RouteName = keyof Routes

export const paths: Paths<Routes> = {
  ...accountPaths,
  ...articlePaths,
  ...collectionPaths,
  ...communityPaths,
  ...peoplePaths,
  ...postPaths,
  ...readerPaths,
  ...searchPaths,
  ...settingsPaths,
}

/** The screens that the footer offers, in their default order. */
export const TABS = [
  'Home',
  'Journal',
  'Articles',
  'Channels',
  'Status',
  'Emoji',
] as const satisfies RouteName[]

export type Tab = (typeof TABS)[number]

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  Routes,
  Name
>

export type Screens = {
  [Name in RouteName]?: {
    component: ComponentType<ScreenProps<Name>>
    /** Hides the footer, for forms and viewers. */
    fullScreen?: boolean
    /** Lets the phone rotate, and uses the whole browser window. */
    wide?: boolean
  }
}
