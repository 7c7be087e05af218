package product

import "strings"

const (
	ean8Length  = 8
	ean13Length = 13
)

// NormalizeBarcode returns code as 13 digits, or as 8 for EAN-8, and whether it is a valid GTIN.
// Leading zeros are not significant, as in Open Food Facts. Eight digits that are valid only as UPC-E are expanded.
func NormalizeBarcode(code string) (string, bool) {
	digits := strings.TrimLeft(strings.TrimSpace(code), "0")
	if digits == "" || len(digits) > ean13Length || strings.Trim(digits, "0123456789") != "" {
		return "", false
	}
	if len(digits) > ean8Length {
		barcode := padDigits(digits, ean13Length)
		return barcode, hasValidCheckDigit(barcode)
	}
	barcode := padDigits(digits, ean8Length)
	if hasValidCheckDigit(barcode) || barcode[0] > '1' {
		return barcode, hasValidCheckDigit(barcode)
	}
	barcode = expandUPCE(barcode)
	return barcode, hasValidCheckDigit(barcode)
}

func padDigits(digits string, length int) string {
	return strings.Repeat("0", length-len(digits)) + digits
}

func hasValidCheckDigit(barcode string) bool {
	sum := 0
	for index, digit := range barcode {
		weight := 1
		if (len(barcode)-index)%2 == 0 {
			weight = 3
		}
		sum += weight * int(digit-'0')
	}
	return sum%10 == 0
}

// expandUPCE restores the zeros that UPC-E omits. The sixth data digit says where they go.
func expandUPCE(code string) string {
	data := code[1:7]
	switch data[5] {
	case '0', '1', '2':
		data = data[:2] + data[5:] + "0000" + data[2:5]
	case '3':
		data = data[:3] + "00000" + data[3:5]
	case '4':
		data = data[:4] + "00000" + data[4:5]
	default:
		data = data[:5] + "0000" + data[5:]
	}
	return "0" + code[:1] + data + code[7:]
}
