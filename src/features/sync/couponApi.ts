import type { CouponContent } from '@/domain/types';
import { type ApiClient, readResponse } from '@/shared/api/client';
import { ApiError } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { parseCouponContent } from '@/state/coupons';
import type { AuthHeaders } from '@/state/session';

export interface ServerCoupon {
  id: string;
  revision: number;
  content: CouponContent;
}

export type CouponPage = Omit<Schemas['CouponPage'], 'coupons'> & { coupons: ServerCoupon[] };

/** The server refuses a write whose `baseRevision` or `syncEpoch` is not its own. */
export interface Precondition {
  baseRevision: number;
  syncEpoch: string;
}

export interface CouponApi {
  listCoupons(cursor: string | undefined): Promise<CouponPage>;
  /** Resolves to null for a deleted or unknown coupon. */
  getCoupon(id: string): Promise<ServerCoupon | null>;
  putCoupon(id: string, content: CouponContent, precondition: Precondition): Promise<ServerCoupon>;
  deleteCoupon(id: string, deletedAt: string, precondition: Precondition): Promise<void>;
}

type Authorize = <Result>(call: (headers: AuthHeaders) => Promise<Result>) => Promise<Result>;

function toServerCoupon(coupon: Schemas['Coupon']): ServerCoupon {
  return { id: coupon.id, revision: coupon.revision, content: parseCouponContent(coupon) };
}

export function createCouponApi(api: ApiClient, authorize: Authorize): CouponApi {
  return {
    async listCoupons(cursor) {
      const page = await authorize((headers) =>
        readResponse(api.GET('/v1/coupons', { headers, params: { query: { cursor } } })),
      );
      return { ...page, coupons: page.coupons.map(toServerCoupon) };
    },

    async getCoupon(id) {
      try {
        return toServerCoupon(
          await authorize((headers) =>
            readResponse(api.GET('/v1/coupons/{id}', { headers, params: { path: { id } } })),
          ),
        );
      } catch (error) {
        if (error instanceof ApiError && error.code === 'not_found') return null;
        throw error;
      }
    },

    async putCoupon(id, content, precondition) {
      const request = { params: { path: { id } }, body: { ...content, ...precondition } };
      return toServerCoupon(
        await authorize((headers) =>
          readResponse(api.PUT('/v1/coupons/{id}', { ...request, headers })),
        ),
      );
    },

    async deleteCoupon(id, deletedAt, precondition) {
      const params = { path: { id }, query: { ...precondition, deletedAt } };
      await authorize((headers) =>
        readResponse(api.DELETE('/v1/coupons/{id}', { headers, params })),
      );
    },
  };
}
