import {t} from '@lingui/core/macro'
import type {ComponentProps} from 'react'
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form'
import {z} from 'zod'

import {typedUrl} from '#/lib/typedUrl'
import {webUrl} from '#/lib/url'

import {ImageField} from './media/ImageField'

/** An image's address, or nothing. */
export const imageRule = () =>
  z
    .string()
    .overwrite(typedUrl)
    .refine(
      url => url === '' || webUrl(url) !== undefined,
      t`https:// で始まるURLを入力するか、写真を選んでください。`,
    )

/** An `ImageField` bound to a value of a react-hook-form form. */
export function FormImageField<Values extends FieldValues, Result>({
  control,
  name,
  ...props
}: Omit<ComponentProps<typeof ImageField>, 'onChange'> & {
  control: Control<Values, unknown, Result>
  name: FieldPath<Values>
}) {
  const {field, fieldState} = useController({control, name})
  return (
    <ImageField
      {...props}
      defaultValue={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}
