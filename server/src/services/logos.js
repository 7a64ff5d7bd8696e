import { canEditWorkspace, LIMITS } from '@workmark/domain';
import sharp from 'sharp';
import { ApiError, createNotFoundError, requirePermission } from '../errors.js';
import { detectImageExtension, getLogoKey } from '../storage/blobKeys.js';
import { writeAsMember } from './lockWorkspace.js';

const LOGO_EXTENSIONS = ['png', 'jpg'];
const DECODE_CHECK_EDGE_PX = 256;

export function createLogoService({ database, blobs }) {
  /** `receiveFile()` stages the request body. It is called only once the member is known to have the right. */
  async function storeLogo(membership, logoId, receiveFile) {
    const { workspaceId } = membership;
    requirePermission(canEditWorkspace(membership), membership, 'upload a logo');

    const file = await receiveFile();
    const extension = await detectImageExtension(file.leadingBytes);
    if (!LOGO_EXTENSIONS.includes(extension) || !(await canDecodeImage(file.path))) {
      throw new ApiError('invalid_image', `logo ${logoId} is not a valid PNG or JPEG`);
    }
    const logo = { id: logoId, sha256: file.sha256, remoteKey: getLogoKey(workspaceId, file.sha256, extension) };
    await blobs.storeFile(logo.remoteKey, file);

    await writeAsMember(database, membership, async ({ transaction }) => {
      const storedLogo = await transaction.logos.findLogo(workspaceId, logoId);
      if (!storedLogo) {
        await transaction.logos.insertLogo(workspaceId, logo);
      } else if (storedLogo.sha256 !== logo.sha256) {
        throw new ApiError('hash_conflict', `logo ${logoId} has sha256 ${storedLogo.sha256}, received ${logo.sha256}`);
      }
    });
    return { id: logoId, sha256: logo.sha256 };
  }

  async function openLogo(workspaceId, logoId) {
    const logo = await database.logos.findLogo(workspaceId, logoId);
    if (!logo) throw createNotFoundError('logo', logoId);
    return blobs.openBlob(logo.remoteKey);
  }

  return { storeLogo, openLogo };
}

// Resizing reads every pixel, so it detects a truncated file, and never holds the full bitmap in memory.
async function canDecodeImage(filePath) {
  try {
    await sharp(filePath, { failOn: 'error', limitInputPixels: LIMITS.photoPixels })
      .resize(DECODE_CHECK_EDGE_PX, DECODE_CHECK_EDGE_PX, { fit: 'fill' })
      .raw()
      .toBuffer();
    return true;
  } catch {
    return false;
  }
}
