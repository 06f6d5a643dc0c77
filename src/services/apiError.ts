import type { ErrorCode, ErrorResponse } from './schema.gen';

/** `offline` means that nothing was sent. After `timeout` or `unreachable`, the request may have arrived. */
const connectionErrorCodes = ['offline', 'timeout', 'unreachable'] as const;

export type ApiErrorCode = ErrorCode | (typeof connectionErrorCodes)[number];

type ErrorDetails = Omit<ErrorResponse, 'code'>;

export class ApiError extends Error {
    override readonly name = 'ApiError';
    readonly code: ApiErrorCode;
    readonly details: ErrorDetails;
    /** True for a write that may or may not have been committed. */
    readonly isResultUnknown: boolean;

    constructor(code: ApiErrorCode, details: ErrorDetails, isResultUnknown = false) {
        super(details.message);
        this.code = code;
        this.details = details;
        this.isResultUnknown = isResultUnknown;
    }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
    return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
    return hasErrorCode(error, ...connectionErrorCodes);
}
