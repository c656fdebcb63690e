import {ImageManipulator, SaveFormat} from 'expo-image-manipulator'
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker'
import {Linking, Platform} from 'react-native'

const LONG_EDGE = 2048
const QUALITY = 0.8

export type Photo = {uri: string; width: number; height: number}

/** The local addresses of the chosen photos; none on cancel. */
export async function pickPhotos(most: number): Promise<string[] | 'denied'> {
  // Android's picker has no permission to ask for.
  if (Platform.OS === 'ios') {
    const {granted} = await requestMediaLibraryPermissionsAsync()
    if (!granted) return 'denied'
  }
  const {assets} = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    orderedSelection: true,
  })
  return assets?.map(asset => asset.uri) ?? []
}

export const openPhotoSettings = (): Promise<void> => Linking.openSettings()

/** Redraws the photo as an upright JPEG. Small ones too: that is what drops the location. */
export async function encodePhoto(uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: LONG_EDGE,
    maxHeight: LONG_EDGE,
  })
  const images = []
  try {
    let image = await context.renderAsync()
    images.push(image)
    if (Platform.OS === 'web') {
      // A canvas would turn what is transparent black. Android is patched to paint white.
      const {width, height} = image
      context.extent({width, height, backgroundColor: 'white'})
      images.push((image = await context.renderAsync()))
    }
    return await image.saveAsync({format: SaveFormat.JPEG, compress: QUALITY})
  } finally {
    for (const held of [context, ...images]) held.release()
  }
}
