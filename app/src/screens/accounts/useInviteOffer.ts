import { Refusal } from '@gig/core/errors';
import { peopleRoutes } from '@gig/core/people/routes';
import { INVITE_CODE_LENGTH, redemption, type InviteOffer } from '@gig/core/people/schemas';
import { useEffect, useState } from 'react';
import { call } from '../../services/api/http';

/** Each look-up of a wrong code counts as a guess, so none is made while a code is still being corrected. */
const PAUSE_MS = 400;

interface LookUp {
  offer?: InviteOffer;
  refusal?: Refusal;
}

/** What a code is for, once it is whole. */
export function useInviteOffer(typed: string): LookUp {
  const code = redemption.safeParse({ code: typed }).data?.code;
  const [found, setFound] = useState<Record<string, LookUp>>({});
  const known = code ? found[code] : undefined;

  useEffect(() => {
    if (code?.length !== INVITE_CODE_LENGTH || known) return undefined;
    const keep = (lookUp: LookUp): void => setFound((earlier) => ({ ...earlier, [code]: lookUp }));
    const timer = setTimeout(() => {
      call(peopleRoutes.offer, { body: { code } }).then(
        (offer) => keep({ offer }),
        (refusal: unknown) =>
          refusal instanceof Refusal && refusal.code === 'invite_invalid' && keep({ refusal }),
      );
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [code, known]);

  return known ?? {};
}
