import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../core/refusal';

export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part) return await part.toBuffer();
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    if (error instanceof RequestFileTooLargeError) throw new Refusal('photo_too_large');
  }
  throw new Refusal('photo_unreadable', 'The photo didn’t arrive whole. Try again.');
}
