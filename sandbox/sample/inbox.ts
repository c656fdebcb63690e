import type {Scene} from './cast'

export const inbox: Scene = () => []
