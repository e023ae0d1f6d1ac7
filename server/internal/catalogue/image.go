package catalogue

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the JPEG decoder.
	_ "image/png"  // Registers the PNG decoder.
	"io/fs"
	"os"
	"path/filepath"
	"regexp"

	"gorm.io/gorm"

	"ripline/server/api"
	"ripline/server/internal/validation"
)

var (
	maxImageSidePixels   = api.MustGetLimit("PartImage", "x-max-side-pixels")
	imageFileNamePattern = regexp.MustCompile(`^[0-9a-f]{64}\.(png|jpeg)$`)
)

// SetPartImage stores content, a PNG or JPEG file, under its hash and makes it the photo of a part. It returns the
// updated part, whose image URL starts with imageBaseURL.
func (store *Store) SetPartImage(ctx context.Context, partID string, content []byte, imageBaseURL string) (api.CatalogPart, error) {
	format, err := detectImageFormat(content)
	if err != nil {
		return api.CatalogPart{}, err
	}
	fileName := fmt.Sprintf("%x.%s", sha256.Sum256(content), format)
	var part catalogPart
	err = store.database.Write(ctx, func(tx *gorm.DB) error {
		update := tx.Model(&catalogPart{}).Where("id = ?", partID).Update("image_file_name", fileName)
		if update.Error != nil {
			return update.Error
		}
		if update.RowsAffected == 0 {
			return ErrNotFound
		}
		if err := store.writeImage(fileName, content); err != nil {
			return err
		}
		return selectParts(tx).Take(&part, "id = ?", partID).Error
	})
	return part.toAPI(imageBaseURL), err
}

// FindImagePath returns the path of a stored image.
func (store *Store) FindImagePath(fileName string) (string, error) {
	if !imageFileNamePattern.MatchString(fileName) {
		return "", ErrNotFound
	}
	path := filepath.Join(store.imageDirectory, fileName)
	_, err := os.Stat(path)
	if errors.Is(err, fs.ErrNotExist) {
		return "", ErrNotFound
	}
	return path, err
}

// detectImageFormat decodes the whole image, because phones cache it as immutable even when it is truncated.
func detectImageFormat(content []byte) (string, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || (format != "png" && format != "jpeg") {
		return "", validation.NewFieldError("image", "must be a PNG or JPEG file")
	}
	if max(header.Width, header.Height) > maxImageSidePixels {
		return "", validation.NewFieldError("image",
			"must have at most %d pixels a side, got %dx%d", maxImageSidePixels, header.Width, header.Height)
	}
	if _, _, err := image.Decode(bytes.NewReader(content)); err != nil {
		return "", validation.NewFieldError("image", "must be a complete %s file: %s", format, err)
	}
	return format, nil
}

// writeImage renames a complete file into place, so that no request reads a partial one.
func (store *Store) writeImage(fileName string, content []byte) error {
	if err := os.MkdirAll(store.imageDirectory, 0o700); err != nil {
		return err
	}
	file, err := os.CreateTemp(store.imageDirectory, ".upload-")
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	if err = errors.Join(err, file.Sync(), file.Close()); err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	return os.Rename(file.Name(), filepath.Join(store.imageDirectory, fileName))
}
