import type {Scene} from './cast'

export const collections: Scene = () => []
