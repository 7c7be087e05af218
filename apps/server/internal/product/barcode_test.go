package product

import "testing"

func TestNormalizeBarcodeReturnsOneFormPerProduct(t *testing.T) {
	for code, expected := range map[string]string{
		"036000291452":   "0036000291452",
		"0036000291452":  "0036000291452",
		"00036000291452": "0036000291452",
		"36000291452":    "0036000291452",
		"8431876327052":  "8431876327052",
		"96385074":       "96385074",
		"04252614":       "0042100005264",
	} {
		if actual, isValid := NormalizeBarcode(code); !isValid || actual != expected {
			t.Errorf("NormalizeBarcode(%q) = %q, %t, expected %q", code, actual, isValid, expected)
		}
	}
}

func TestNormalizeBarcodeRefusesInvalidCodes(t *testing.T) {
	for _, code := range []string{"", "00000000", "8431876327053", "96385075", "183213208521003681", "8.43188E+12", "84318763x7052"} {
		if actual, isValid := NormalizeBarcode(code); isValid {
			t.Errorf("NormalizeBarcode(%q) = %q, expected it to be invalid", code, actual)
		}
	}
}
