import {
  Body,
  Controller,
  Get,
  Header,
  Post,
  Query,
  StreamableFile,
  UseInterceptors,
} from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse, ApiProduces } from '@nestjs/swagger';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import {
  CurrentSession,
  CurrentUser,
  IdParam,
  Returns,
  type Session,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { throwUnreadable } from './encode-photo.js';
import {
  type PhotoQuery,
  photoQuerySchema,
  type UploadedPhoto,
  uploadedPhotoSchema,
  type UploadPhotoQuery,
  uploadPhotoQuerySchema,
} from './photos.schemas.js';
import { PhotosService } from './photos.service.js';
import { UploadBodyInterceptor } from './upload-body.interceptor.js';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } };

@Controller('photos')
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Post()
  @LimitedAs('upload')
  @UseInterceptors(UploadBodyInterceptor)
  @ApiConsumes('application/octet-stream')
  @ApiBody(BINARY_CONTENT)
  @Returns(uploadedPhotoSchema)
  async uploadPhoto(
    @CurrentUser() user: UserRow,
    @Query({ schema: uploadPhotoQuerySchema }) query: UploadPhotoQuery,
    @Body() body: unknown,
  ): Promise<UploadedPhoto> {
    if (!Buffer.isBuffer(body) || body.length === 0) {
      throwUnreadable();
    }
    return { id: await this.photos.storePhoto(user.id, query.purpose, body) };
  }

  @Get(':photoId')
  @Header('Cache-Control', 'private, max-age=31536000, immutable')
  @Header('Vary', 'Authorization, Origin')
  @ApiProduces('image/jpeg')
  @ApiOkResponse(BINARY_CONTENT)
  async getPhoto(
    @CurrentSession() session: Session,
    @IdParam('photoId') photoId: string,
    @Query({ schema: photoQuerySchema }) query: PhotoQuery,
  ): Promise<StreamableFile> {
    await this.photos.assertCanRead(session, photoId);
    return new StreamableFile(await this.photos.readPhoto(photoId, query.size), {
      type: 'image/jpeg',
    });
  }
}
