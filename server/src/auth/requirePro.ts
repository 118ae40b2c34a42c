import type {NextFunction, Request, Response} from 'express';
import {ApiError} from '../http/ApiError';

export function requirePro(
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  if (!request.user.pro) {
    throw new ApiError('proRequired');
  }
  next();
}
