import type {Scene} from './cast'

export const community: Scene = () => []
