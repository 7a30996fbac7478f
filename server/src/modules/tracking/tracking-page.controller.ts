import { Controller, Get, HttpStatus, Param, Req, Res, StreamableFile } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request, Response } from 'express';

import { ApiError } from '../../common/errors/api-error.js';
import { selectPageLocale } from '../../common/locale.js';
import { Public } from '../../common/route.decorators.js';
import { PhotosService } from '../photos/photos.service.js';
import { REFRESH_SCRIPT_SOURCE } from './page/refresh-script.js';
import { renderDeliveryPage, renderEndedPage } from './page/render-page.js';
import { TrackingLinksService } from './tracking-links.service.js';

/** The URL is the only credential, so it must reach no cache, search index or other site. */
const PRIVACY_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': `default-src 'none'; script-src ${REFRESH_SCRIPT_SOURCE}; connect-src 'self'; img-src 'self' data:; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow',
};

/** The web page that a tracking link opens, for people who have no account. */
@Public()
@ApiExcludeController()
@Controller('track/:token')
export class TrackingPageController {
  constructor(
    private readonly links: TrackingLinksService,
    private readonly photos: PhotosService,
  ) {}

  @Get()
  async getTrackingPage(
    @Param('token') token: string,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    response.set(PRIVACY_HEADERS);
    const locale = selectPageLocale(request);
    const delivery = await this.links.findTrackedDelivery(token);
    if (!delivery) {
      response.status(HttpStatus.GONE);
      return renderEndedPage(locale);
    }
    return renderDeliveryPage(delivery, `/track/${token}/photo`, locale);
  }

  @Get('photo')
  async getTrackingPhoto(
    @Param('token') token: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    response.set(PRIVACY_HEADERS);
    const photoId = (await this.links.findTrackedDelivery(token))?.parcel.photoIds[0];
    if (!photoId) {
      throw new ApiError('not_found', 'The tracking link has ended or its parcel has no photo.');
    }
    const thumbnail = await this.photos.readPhoto(photoId, 'thumbnail');
    return new StreamableFile(thumbnail, { type: 'image/jpeg' });
  }
}
