import {useEffect, useState} from 'react'

const AHEAD = 500

/** Has a list draw only what is on screen until that is painted, and ahead of the scroll after. */
export function useDrawDistance() {
  const [stage, setStage] = useState<'first' | 'loaded' | 'painted'>('first')
  useEffect(() => {
    if (stage !== 'loaded') return
    const timer = setTimeout(() => setStage('painted'), 100)
    return () => clearTimeout(timer)
  }, [stage])
  return {
    drawDistance: stage === 'painted' ? AHEAD : 0,
    onLoad: () => setStage('loaded'),
  }
}
