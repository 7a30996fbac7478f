import { uploadPhotoFile } from './photo-upload';

it('refuses a missing file, for which fetch resolves with status 404', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('Not found', { status: 404 }));
  await expect(uploadPhotoFile('file:///missing.jpg', 'handover')).rejects.toMatchObject({
    body: { code: 'photo_unreadable' },
  });
});
