import {z} from 'zod';
import {type Boundary, tidyBoundary} from '../../rules/geo/shapes';
import {faultOf} from '../../rules/geo/validity';

/** Above the largest farm on Earth. */
export const hectares = () => z.number().max(5_000_000);

/** Parts, each an outline and its holes, of `[lng, lat]` vertices. It is stored tidied, and only if it is sound. */
export const boundary = () =>
    z
        .array(z.array(z.array(z.tuple([z.number(), z.number()]))))
        .overwrite(tidyBoundary)
        .superRefine((parts: Boundary, context) => {
            const fault = faultOf(parts);
            if (fault) {
                context.addIssue({code: 'custom', message: fault.key, params: fault.params});
            }
        });
