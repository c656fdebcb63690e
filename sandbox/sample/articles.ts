import type {Scene} from './cast'

export const articles: Scene = () => []
