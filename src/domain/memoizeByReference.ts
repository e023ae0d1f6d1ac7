import memoize from 'lodash/memoize'

/** Memoizes a function of one immutable object. A result is released with its argument. */
export function memoizeByReference<Argument extends object, Result>(
    compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
    const memoized = memoize(compute)
    memoized.cache = new WeakMap()
    return memoized
}
