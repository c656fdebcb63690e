import {t} from '@lingui/core/macro'
import {format} from 'date-fns/format'
import {isSameYear} from 'date-fns/isSameYear'

/** 1月4日, with the year when it is not the year of `now`. Times are Unix seconds. */
export function formatDate(time: number, now: number): string {
  const sameYear = isSameYear(time * 1000, now * 1000)
  return format(time * 1000, sameYear ? t`M月d日` : t`y年M月d日`)
}

/** 1月4日(月). */
export function formatDay(time: number, now: number): string {
  const date = formatDate(time, now)
  const weekday = t`日月火水木金土`.charAt(new Date(time * 1000).getDay())
  return t`${date}(${weekday})`
}

export const formatDateTime = (time: number): string =>
  format(time * 1000, t`y年M月d日 H:mm`)

export function formatAge(time: number, now: number): string {
  const minutes = Math.floor((now - time) / 60)
  const hours = Math.floor(minutes / 60)
  const days = Math.floor(hours / 24)
  if (minutes < 1) return t`たった今`
  if (hours < 1) return t`${minutes}分前`
  if (days < 1) return t`${hours}時間前`
  return days < 7 ? t`${days}日前` : formatDate(time, now)
}
